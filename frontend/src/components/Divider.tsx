import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../design/createStyles';

export function Divider(): ReactElement {
  const styles = useStyles();

  return <View style={styles.line} />;
}

const useStyles = createStyles(({ colors }) => ({
  line: { alignSelf: 'stretch', height: 1, backgroundColor: colors.border },
}));
