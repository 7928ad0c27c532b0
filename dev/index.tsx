import '@expo/metro-runtime';

import { prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

import { registerApp } from '@/features/shell/registerApp';

import { createDevServices } from './services/createDevServices';

// In a browser, expo-camera would otherwise download its barcode decoder from a CDN.
const decoderUrl = Asset.fromModule(decoderAsset).uri;
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

registerApp(createDevServices());
