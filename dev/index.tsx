import '@expo/metro-runtime';

import { prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';

import { registerApp } from '@/features/shell/registerApp';

import { createDevServices } from './services/createDevServices';

// In a browser, expo-camera would otherwise download its barcode decoder from a CDN.
const decoderUrl = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri;
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

registerApp(createDevServices());
