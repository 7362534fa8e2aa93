// A browser keeps the focused field in view by itself, and the library would bring Reanimated with it.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from 'react-native';
