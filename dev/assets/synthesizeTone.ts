const SAMPLE_RATE_HZ = 16_000;
const PEAK_AMPLITUDE = 0.95;
const FADE_SEC = 0.01;
const WAV_HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;

// Two rising beeps a second, in the range in which a phone's speaker is loudest.
const BEEPS = [
  { startSec: 0, endSec: 0.3, frequencyHz: 1_320 },
  { startSec: 0.38, endSec: 0.75, frequencyHz: 1_760 },
];

function getAmplitude(timeSec: number): number {
  const beep = BEEPS.find(({ startSec, endSec }) => timeSec >= startSec && timeSec < endSec);
  if (!beep) return 0;
  const edgeDistanceSec = Math.min(timeSec - beep.startSec, beep.endSec - timeSec);
  const phase = 2 * Math.PI * beep.frequencyHz * timeSec;
  // The third harmonic flattens the wave, which is louder at the same peak.
  const wave = Math.sin(phase) + Math.sin(3 * phase) / 3;
  return PEAK_AMPLITUDE * Math.min(1, edgeDistanceSec / FADE_SEC) * wave;
}

/** Mono 16-bit PCM, which both systems accept as a notification sound. */
function encodeWav(amplitudes: number[]): Buffer {
  const dataBytes = amplitudes.length * SAMPLE_BYTES;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Length of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * SAMPLE_BYTES, 28);
  wav.writeUInt16LE(SAMPLE_BYTES, 32);
  wav.writeUInt16LE(SAMPLE_BYTES * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  amplitudes.forEach((amplitude, index) => {
    wav.writeInt16LE(Math.round(amplitude * 0x7fff), WAV_HEADER_BYTES + index * SAMPLE_BYTES);
  });
  return wav;
}

/** Returns a WAV file of the countdown tone, whose volume rises over the first `rampSec`. */
export function synthesizeTone(durationSec: number, rampSec: number): Buffer {
  const amplitudes = Array.from({ length: durationSec * SAMPLE_RATE_HZ }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const volume = Math.min(1, (Math.floor(timeSec) + 1) / (rampSec + 1));
    return volume * getAmplitude(timeSec % 1);
  });
  return encodeWav(amplitudes);
}
