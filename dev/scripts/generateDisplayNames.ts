// Hermes has no Intl.DisplayNames, so the app ships these names from Node's copy of the CLDR.
// Run after adding a language: npx tsx dev/scripts/generateDisplayNames.ts
import { writeFileSync } from 'node:fs';
import { getCountries } from 'libphonenumber-js';
import { format, resolveConfig } from 'prettier';
import { LANGUAGES } from '../../src/i18n';

const OUTPUT_PATH = 'src/i18n/displayNames.generated.json';

// Intl.supportedValuesOf('currency') also lists withdrawn currencies.
const CURRENCY_CODES = `
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
  CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD
  GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD
  KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO
  NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE
  SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST
  XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`
  .trim()
  .split(/\s+/);

/** Returns the names by code, in the alphabetical order of `language`. */
function buildNames(language: string, type: 'region' | 'currency', codes: string[]): object {
  const displayNames = new Intl.DisplayNames(language, { type });
  const entries = codes.map(code => [code, displayNames.of(code) ?? code] as const);
  return Object.fromEntries(
    entries.sort(([, left], [, right]) => left.localeCompare(right, language)),
  );
}

async function writeDisplayNames(): Promise<void> {
  const entries = LANGUAGES.map(language => [
    language,
    {
      region: buildNames(language, 'region', getCountries()),
      currency: buildNames(language, 'currency', CURRENCY_CODES),
    },
  ]);
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(Object.fromEntries(entries)), options));
}

void writeDisplayNames();
