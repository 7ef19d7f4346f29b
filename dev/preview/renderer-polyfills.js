// Two APIs that react-native-web lacks.
const renderer = require('react-native');

// react-native-dialog builds its default styles with it. The app overrides each of those colours.
renderer.PlatformColor = () => 'transparent';

// BottomSheetTextInput calls it on blur.
const {State} = renderer.TextInput;
State.currentlyFocusedInput = () => State.currentlyFocusedField();
