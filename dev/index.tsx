import '@expo/metro-runtime';

import { prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

import { registerApp } from '@/features/shell/registerApp';
import { i18n } from '@/i18n';

import { createDevServices } from './services/createDevServices';

// In a browser, expo-camera would otherwise download its barcode decoder from a CDN.
const decoderUrl = Asset.fromModule(decoderAsset).uri;
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

// Lets a screenshot scene change the language without leaving the screen.
window.devI18n = i18n;

registerApp(createDevServices());
