// The first render on a cold transform cache takes several seconds.
require('@testing-library/react-native').configure({asyncUtilTimeout: 10000});
