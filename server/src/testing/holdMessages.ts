/** Makes `smtp` withhold its reply to matching messages until `release` or `reject` is called. */
export function holdMessages(smtp, matches = (_message) => true) {
  const heldMessages = [];
  let release, reject;
  const released = new Promise((...settle) => ([release, reject] = settle));
  smtp.beforeAccept = async (message) => {
    if (!matches(message)) return;
    heldMessages.push(message);
    await released;
  };
  return {
    heldMessages,
    release,
    reject(error) {
      smtp.beforeAccept = undefined;
      released.catch(() => {});
      reject(error);
    },
  };
}
