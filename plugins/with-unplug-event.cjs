const { withMainApplication } = require('expo/config-plugins');

const ANCHOR = '    loadReactNative(this)\n';

// `src/device/audio-player.ts` listens for the event.
const KOTLIN = `    registerReceiver(
      object : android.content.BroadcastReceiver() {
        override fun onReceive(context: android.content.Context, intent: android.content.Intent) {
          reactHost.currentReactContext?.emitDeviceEvent("headphonesUnplugged", null)
        }
      },
      android.content.IntentFilter(android.media.AudioManager.ACTION_AUDIO_BECOMING_NOISY)
    )
`;

/** expo-audio pauses on iOS when headphones are pulled, but on Android it plays on through the speaker. */
module.exports = (config) =>
  withMainApplication(config, (changed) => {
    const { contents } = changed.modResults;
    if (!contents.includes(ANCHOR)) throw new Error('MainApplication has changed: find a new place for the receiver.');
    if (!contents.includes(KOTLIN)) changed.modResults.contents = contents.replace(ANCHOR, ANCHOR + KOTLIN);
    return changed;
  });
