import '@expo/metro-runtime';
import { start } from '../start';
import { createDevServices } from './client/dev-services';

start(createDevServices());
