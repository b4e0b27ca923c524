import { getElement, setText, setVisible } from './dom';
import { isUnknownResourceError, postJson } from './http';
import { applyTheme } from './theme';

async function unsubscribeAddress(): Promise<void> {
  try {
    await postJson('/unsubscriptions', { unsubscribeKey: location.hash.slice(1) });
    setText('headline', 'Messages stopped');
    setText('detail', 'You will get no more ride links or alarms. You can close this page.');
    setVisible('unsubscribe', false);
  } catch (error) {
    setText('headline', "That didn't work");
    setText(
      'detail',
      isUnknownResourceError(error)
        ? "We don't know this link. Open the one in the newest message."
        : "Hoofway can't be reached. Check your connection and try again.",
    );
  }
}

applyTheme();
getElement('unsubscribe').addEventListener('click', unsubscribeAddress);
