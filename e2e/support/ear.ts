// Listens to what the page really sends to the speakers, on the audio thread, and names the test tones in it.

const WORKLET = `registerProcessor('ear', class extends AudioWorkletProcessor {
  heard = [];
  process([[samples = new Float32Array(128)]]) {
    if (this.heard.push(...samples) < sampleRate / 100) return true;
    const strength = (hertz) => {
      const part = (wave) => this.heard.reduce((sum, value, at) => sum + value * wave((2 * Math.PI * hertz * at) / sampleRate), 0);
      return (2 * Math.hypot(part(Math.sin), part(Math.cos))) / this.heard.length;
    };
    const hertz = [200, 400, 600, 800, 1000, 1200, 1400, 1600, 1800].find((each) => strength(each) > 0.15);
    if (hertz) this.port.postMessage([hertz, this.heard.length / sampleRate]);
    this.heard = [];
    return true;
  }
})`;

/** Call it once the app is open, and before anything plays. */
export const startListening = (page) =>
  page.evaluate(`(async () => {
      globalThis.heard = [];
      const context = new AudioContext();
      await context.audioWorklet.addModule(URL.createObjectURL(new Blob([${JSON.stringify(WORKLET)}], { type: 'text/javascript' })));
      const ear = new AudioWorkletNode(context, 'ear');
      ear.port.onmessage = ({ data: [hertz, seconds] }) => {
        if (heard.at(-1)?.hertz !== hertz) heard.push({ hertz, seconds: 0 });
        heard.at(-1).seconds += seconds;
      };
      ear.connect(context.destination);
      const { load } = HTMLMediaElement.prototype;
      let source;
      HTMLMediaElement.prototype.load = function () {
        source ??= context.createMediaElementSource(this).connect(ear);
        load.call(this);
      };
  })()`);

const TONE_SECONDS = 0.92;

/** The reverse of `pitchOf` in test/tones.ts, for a surah's first seven ayahs. */
const nameOf = (hertz) => (hertz === 200 ? 'basmala' : `ayah ${(hertz - 400) / 200}`);

/** Each pitch in turn, and how many whole tones of it. A hundredth of a second of a wrong one shows as `× 0`. */
export async function tonesHeard(page) {
  const heard = await page.evaluate('heard');
  return heard.map(({ hertz, seconds }) => `${nameOf(hertz)} × ${Math.round(seconds / TONE_SECONDS)}`);
}
