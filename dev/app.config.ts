import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from '../app.config';

const config: ExpoConfig = {
  ...createAppConfig('../assets'),
  experiments: { reactCompiler: true },
};

export default config;
