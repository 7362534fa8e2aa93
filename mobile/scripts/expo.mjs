// Runs Expo's CLI with no call to Expo's servers, unless EXPO_OFFLINE is 0.
// A script, because `NAME=value command` fails on Windows.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY = '1';
await import('expo/bin/cli');
