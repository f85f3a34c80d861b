import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const STORAGE_SIZE_MB = 64;

/** Android limits AsyncStorage to 6 MB by default, which the offline cache can exceed. */
const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
    );
    gradleConfig.modResults = [
      ...otherItems,
      { type: 'property', key: PROPERTY_KEY, value: String(STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });

export default withStorageSize;
