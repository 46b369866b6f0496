export const NOT_THERAPY_NOTICE = 'Understory is not therapy, diagnosis or professional care.';

interface SupportCountry {
  /** The ISO 3166-1 alpha-2 code, or `other`. */
  code: string;
  name: string;
  lines?: { crisis: string; crisisName: string; acceptsTexts?: boolean; emergency: string };
}

export interface SupportContact {
  kind: 'call' | 'text' | 'emergency' | 'directory';
  title: string;
  subtitle: string;
  url: string;
  /** The number or web address, for the member to enter by hand. */
  address: string;
}

const OTHER_COUNTRY: SupportCountry = { code: 'other', name: 'Another country' };

export const SUPPORT_COUNTRIES: SupportCountry[] = [
  {
    code: 'AU',
    name: 'Australia',
    lines: { crisis: '13 11 14', crisisName: 'Lifeline', emergency: '000' },
  },
  {
    code: 'CA',
    name: 'Canada',
    lines: {
      crisis: '988',
      crisisName: 'Suicide Crisis Helpline',
      acceptsTexts: true,
      emergency: '911',
    },
  },
  {
    code: 'FR',
    name: 'France',
    lines: { crisis: '3114', crisisName: 'Suicide prevention line', emergency: '112' },
  },
  {
    code: 'DE',
    name: 'Germany',
    lines: { crisis: '0800 111 0 111', crisisName: 'TelefonSeelsorge', emergency: '112' },
  },
  {
    code: 'IN',
    name: 'India',
    lines: { crisis: '14416', crisisName: 'Tele-MANAS', emergency: '112' },
  },
  {
    code: 'IE',
    name: 'Ireland',
    lines: { crisis: '116 123', crisisName: 'Samaritans', emergency: '112' },
  },
  {
    code: 'NL',
    name: 'Netherlands',
    lines: { crisis: '0800-0113', crisisName: '113 Zelfmoordpreventie', emergency: '112' },
  },
  {
    code: 'NZ',
    name: 'New Zealand',
    lines: { crisis: '1737', crisisName: 'Need to talk?', acceptsTexts: true, emergency: '111' },
  },
  {
    code: 'ES',
    name: 'Spain',
    lines: { crisis: '024', crisisName: 'Suicide prevention line', emergency: '112' },
  },
  {
    code: 'GB',
    name: 'United Kingdom',
    lines: { crisis: '116 123', crisisName: 'Samaritans', emergency: '999' },
  },
  {
    code: 'US',
    name: 'United States',
    lines: {
      crisis: '988',
      crisisName: 'Suicide and Crisis Lifeline',
      acceptsTexts: true,
      emergency: '911',
    },
  },
  OTHER_COUNTRY,
];

const HELPLINE_DIRECTORY: SupportContact = {
  kind: 'directory',
  title: 'Find a helpline',
  subtitle: 'By country, at findahelpline.com',
  url: 'https://findahelpline.com',
  address: 'findahelpline.com',
};

export function getSupportCountry(regionCode: string | null): SupportCountry {
  return SUPPORT_COUNTRIES.find(({ code }) => code === regionCode) ?? OTHER_COUNTRY;
}

function buildPhoneContact(
  kind: SupportContact['kind'],
  phoneNumber: string,
  subtitle: string,
): SupportContact {
  const [verb, scheme] = kind === 'text' ? ['Text', 'sms'] : ['Call', 'tel'];
  const url = `${scheme}:${phoneNumber.replace(/\D/g, '')}`;
  return { kind, title: `${verb} ${phoneNumber}`, subtitle, url, address: phoneNumber };
}

export function listSupportContacts({ lines }: SupportCountry): SupportContact[] {
  if (!lines) return [HELPLINE_DIRECTORY];
  return [
    buildPhoneContact('call', lines.crisis, lines.crisisName),
    ...(lines.acceptsTexts
      ? [buildPhoneContact('text', lines.crisis, 'If talking is too much')]
      : []),
    buildPhoneContact('emergency', lines.emergency, 'Emergency services'),
    HELPLINE_DIRECTORY,
  ];
}
