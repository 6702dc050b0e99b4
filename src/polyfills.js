// What Hermes lacks and the app's libraries need. index.js imports this file first.
import 'react-native-get-random-values'; // uuid
import 'intl-pluralrules'; // i18next
import { TextDecoder } from '@exodus/bytes/encoding-lite.js'; // file import and restore
import structuredClone from '@ungap/structured-clone'; // the receipt encoder

globalThis.TextDecoder ??= TextDecoder;
globalThis.structuredClone ??= structuredClone;
