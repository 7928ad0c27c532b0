import { shared as en } from './locales/en';
import { shared as fil } from './locales/fil';
import { shared as id } from './locales/id';
import { shared as ms } from './locales/ms';
import { shared as my } from './locales/my';
import { shared as th } from './locales/th';
import { shared as vi } from './locales/vi';
import { shared as zh } from './locales/zh';

/** The namespaces that the phone app and the desktop app both use. */
export const sharedResources = { en, vi, th, id, ms, fil, my, zh };
