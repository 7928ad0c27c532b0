import { expose } from 'comlink';

import { CaptureEngine } from './CaptureEngine';

expose(CaptureEngine);
