// Hermes lacks these APIs. Without them, code that depends on one fails here as on a phone.
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.DateTimeFormat.prototype.formatRangeToParts;
delete Intl.NumberFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatRangeToParts;
