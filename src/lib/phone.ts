const MOBILE_PATTERN = /^1[3-9]\d{9}$/;
const LANDLINE_PATTERN = /^((0\d{2,3})?[2-9]\d{6,7}|[48]00\d{7}|95\d{3,4}|11183)$/;

function removeFormatting(input: string): string {
  return input.normalize('NFKC').replace(/[\s()\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]/g, '');
}

/** Returns the 11 digits of a mainland mobile number, or undefined when `input` is not one. */
export function parseMobilePhone(input: string): string | undefined {
  const digits = removeFormatting(input).replace(/^(\+86|0086|86)(?=1\d{10}$)/, '');
  return MOBILE_PATTERN.test(digits) ? digits : undefined;
}

/** Like parseMobilePhone, but also accepts a landline, a 400 or 800 number and a courier hotline. */
export function parseContactPhone(input: string): string | undefined {
  const nationalDigits = removeFormatting(input).replace(/^(\+86|0086)/, '');
  // The international form of a landline drops the area code's leading zero.
  const hasCountryCode = nationalDigits !== removeFormatting(input);
  const candidates = hasCountryCode ? [nationalDigits, `0${nationalDigits}`] : [nationalDigits];
  return parseMobilePhone(input) ?? candidates.find((digits) => LANDLINE_PATTERN.test(digits));
}

/** Groups digits for reading: `138 0000 0001` or `0572-3188888`. Other text is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone
    .replace(/^(1\d{2})([\d*]{4})(\d{4})$/, '$1 $2 $3')
    .replace(/^(010|02\d|0\d{3})(\d{7,8})$/, '$1-$2');
}

export function maskPhone(phone: string): string {
  return `${phone.slice(0, 3)}****${phone.slice(-4)}`;
}
