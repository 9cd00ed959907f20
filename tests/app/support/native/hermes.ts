// Takes away what Node has and Hermes lacks, so that code which needs it fails here too.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(Intl, 'supportedValuesOf');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange');
Reflect.deleteProperty(Array.prototype, 'toSorted');
