import pluscodes from 'pluscodes';

const NUMBER = String.raw`(-?\d{1,3}\.\d+)`;
const PRECISE = String.raw`(-?\d{1,3}\.\d{3,})`;

// In order of trust: a map link names its pin before the centre of its view.
const DECIMAL_PAIRS = [
  `!3d${NUMBER}!4d${NUMBER}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `(?:geo:|[?&](?:q|query|ll|destination|daddr|coordinate)=)${NUMBER}(?:,|%2C)(?:\\+|%20)?${NUMBER}`,
  `(?:/@|#map=\\d+/)${NUMBER}[,/]${NUMBER}`,
  `^${NUMBER}(?:, ?| )${NUMBER}$`,
  // Among other words, three decimals tell coordinates from house numbers.
  `(?:^|[^\\w.-])${PRECISE}(?:, ?| )${PRECISE}(?![\\d°])`,
].map(source => new RegExp(source, 'i'));

const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?) ?°(?: ?(\d{1,2}(?:\.\d+)?) ?['′’])?(?: ?(\d{1,2}(?:\.\d+)?) ?(?:["”]|['′’]{2}))? ?`;
const COMPASS_PAIR = new RegExp(`${ANGLE}([NS]),? ?${ANGLE}([EW])`, 'i');

const CODE_DIGIT = '[23456789CFGHJMPQRVWX]';
const plusCode = (before, after) =>
  new RegExp(
    `(?:^|[^A-Z0-9])(${CODE_DIGIT}{${before}}\\+${CODE_DIGIT}{${after}})`,
  );
const FULL_CODE = plusCode('8', '2,7');
const SHORT_CODE = plusCode('4', '2');

const tidy = text => text.normalize('NFKC').replace(/\s+/g, ' ').trim();

const onEarth = (lat, lng) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;

const fromDecimals = text => {
  const match = DECIMAL_PAIRS.map(pair => pair.exec(text)).find(Boolean);
  return match && onEarth(Number(match[1]), Number(match[2]));
};

const degreesOf = ([degrees, minutes = 0, seconds = 0, side]) =>
  Number((Number(degrees) + minutes / 60 + seconds / 3600).toFixed(6)) *
  (/[SW]/i.test(side) ? -1 : 1);

const fromCompass = text => {
  const match = COMPASS_PAIR.exec(text);
  return (
    match && onEarth(degreesOf(match.slice(1, 5)), degreesOf(match.slice(5)))
  );
};

const fromPlusCode = code => {
  const point = code && pluscodes.decode(code);
  return point ? onEarth(point.latitude, point.longitude) : null;
};

/** The `{lat, lng}` that text spells out as coordinates, a map link or a full plus code, or null. */
export const coordinatesIn = text => {
  const plain = tidy(text);
  return (
    fromDecimals(plain) ??
    fromCompass(plain) ??
    fromPlusCode(FULL_CODE.exec(plain.toUpperCase())?.[1])
  );
};

/** A short plus code ("CWC8+R9 Bath") means something only beside its town. */
export const shortCodeNear = (text, { lat, lng }) => {
  const code = SHORT_CODE.exec(tidy(text).toUpperCase())?.[1];
  return fromPlusCode(
    code && pluscodes.expand(code, { latitude: lat, longitude: lng }),
  );
};
