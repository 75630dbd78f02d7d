// A script of its own on the web. These libraries arrive first, and start while the app still downloads.
export { Animated, Pressable, Text, TextInput, View } from 'react-native';

// The first number format loads the browser's locale data, which is slow.
new Intl.NumberFormat().format(0);
