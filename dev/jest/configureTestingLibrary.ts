import { configure } from '@testing-library/react-native';

// The default timeout of findBy and waitFor (1 s) is too short on a loaded two-core machine.
configure({ asyncUtilTimeout: 10_000 });
