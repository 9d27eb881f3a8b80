import { metroConfig } from '../metro.base.mjs';

export default metroConfig(import.meta.dirname);
