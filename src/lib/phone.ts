const MOBILE_PATTERN = /^1[3-9]\d{9}$/;
const LANDLINE_PATTERN = /^(0\d{9,11}|[48]00\d{7})$/;

function removeFormatting(input: string): string {
  return input.normalize('NFKC').replace(/[\s()\-\u2010-\u2015\u202a-\u202e]/g, '');
}

/** Returns the 11 digits of a mainland mobile number, or undefined when `input` is not one. */
export function parseMobilePhone(input: string): string | undefined {
  const digits = removeFormatting(input).replace(/^(\+86|0086|86)(?=1\d{10}$)/, '');
  return MOBILE_PATTERN.test(digits) ? digits : undefined;
}

/** Like parseMobilePhone, but also accepts a landline with its area code and 400 or 800 numbers. */
export function parseContactPhone(input: string): string | undefined {
  const digits = removeFormatting(input).replace(/^\+860?/, '0');
  return parseMobilePhone(input) ?? (LANDLINE_PATTERN.test(digits) ? digits : undefined);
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
