const BUNDLE_SIZE_MESSAGE = 'Import by subpath: the package index adds every export to the bundle.';

export const barrelImports = [
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/figtree',
  '@expo-google-fonts/newsreader',
].map((name) => ({ name, allowTypeImports: true, message: BUNDLE_SIZE_MESSAGE }));

export const primitiveImports = ['react-native', 'react-native-gesture-handler'].map((name) => ({
  name,
  importNames: [
    'Alert',
    'Button',
    'Pressable',
    'Text',
    'TextInput',
    'TouchableHighlight',
    'TouchableNativeFeedback',
    'TouchableOpacity',
    'TouchableWithoutFeedback',
  ],
  allowTypeImports: true,
  message: 'Use the equivalent from components/.',
}));

const COLOR_MESSAGE = 'Use a color token from design/.';

export const colorLiterals = [
  { selector: 'Literal[value=/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$/i]' },
  { selector: 'Literal[value=/^(rgb|hsl)a?\\(/]' },
  { selector: 'TemplateElement[value.raw=/^(rgb|hsl)a?\\(/]' },
  {
    selector:
      ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/color$/i]) > Literal[value=/^(black|white|gr[ae]y|red|green|blue|yellow|orange)$/]',
  },
].map((restriction) => ({ ...restriction, message: COLOR_MESSAGE }));

const DOMAIN_MESSAGE = 'domain/ holds pure rules: no React, I/O, clock or randomness.';

/** Matches every package except date-fns. */
export const impureImports = [{ regex: '^(?!\\.|date-fns/)', message: DOMAIN_MESSAGE }];

export const impureGlobals = ['console', 'fetch', 'process', 'setInterval', 'setTimeout'].map(
  (name) => ({ name, message: DOMAIN_MESSAGE }),
);

export const impureExpressions = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
  'MemberExpression[object.name="Math"][property.name="random"]',
].map((selector) => ({ selector, message: DOMAIN_MESSAGE }));
