import { expose } from 'comlink';

import { writeVideo } from './writeVideo';

expose(writeVideo);
