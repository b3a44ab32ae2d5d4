// Hermes lacks Intl.PluralRules, which i18next needs, and Intl.Locale, which that polyfill needs.
// Forcing them makes every JavaScript engine run the same code.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
