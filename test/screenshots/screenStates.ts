import { fillField, pauseClock, scrollToText, type Step, waitForText } from './steps';

const FRESH_INSTALL = '';
const PILOT_CARD = /Pilot Custom 74 with/;
const LONG_NAME_CARD = /Sailor Professional.* with/;
const CITY_FIELD = 'Search for a city';
const OPEN_CITY_SEARCH = 'Enter city manually';
const OPEN_TRANSFER = ['Settings', 'Import and back up'];
const OPEN_IMPORT_PREVIEW = ['Import a collection', /^Import a CSV file/];
const OPEN_RESTORE_DIALOG = [...OPEN_TRANSFER, /^Save a backup/, /^Restore from a backup/];

/** For each state, the dev scenario and the steps that lead to it. */
export const SCREEN_STATES: Record<string, [scenario: string, ...steps: Step[]]> = {
  'launch-unreadable': ['storage-unreadable'],
  'launch-newer-version': ['storage-newer'],
  'launch-recovered': ['storage-corrupt'],
  'launch-unexpected-error': ['render-error'],

  'onboarding-initial': [FRESH_INSTALL],
  'onboarding-locating': ['location-pending', 'Allow'],
  'onboarding-denied': ['permission-denied', 'Allow'],
  'onboarding-location-off': ['location-off', 'Allow'],

  'city-idle': [FRESH_INSTALL, OPEN_CITY_SEARCH],
  'city-searching': [FRESH_INSTALL, OPEN_CITY_SEARCH, pauseClock, fillField(CITY_FIELD, 'Port')],
  'city-results': [
    FRESH_INSTALL,
    OPEN_CITY_SEARCH,
    fillField(CITY_FIELD, 'Port'),
    waitForText('Oregon'),
  ],
  'city-not-found': [
    FRESH_INSTALL,
    OPEN_CITY_SEARCH,
    fillField(CITY_FIELD, 'Leeds UK'),
    waitForText('City not found'),
  ],
  'city-offline': [
    'offline',
    'Settings',
    /^Location/,
    fillField(CITY_FIELD, 'Leeds'),
    waitForText('Can’t search'),
  ],

  'today-first-load': ['weather-pending'],
  'today-empty': ['empty'],
  'today-free': ['dry'],
  'today-mild': ['mild'],
  'today-humid': ['humid'],
  'today-cold': ['cold'],
  'today-pro': ['pro'],
  'today-refreshing': ['timeout'],
  'today-cached': ['offline'],
  'today-no-weather': ['no-weather'],
  'today-location-lost': ['location-lost'],
  'today-lapsed': ['pro-lapsed', waitForText('Parker 51'), scrollToText('Which pen today?')],
  'today-indoors': ['indoors'],
  'today-needs-attention': ['needs-attention'],
  'today-crowded': ['crowded'],
  'today-use-logged': ['filled', /^Wrote with it today/],
  'today-all-put-away': ['put-away'],
  'today-search': ['pro', 'Search', fillField('Pen, ink or paper', 'diamine')],
  'today-search-no-match': ['pro', 'Search', fillField('Pen, ink or paper', 'Montblanc')],
  'today-long-names': ['long-names'],
  'today-fahrenheit': ['fahrenheit'],

  'attention-list': ['needs-attention', /^Needs attention/],
  'attention-done': [
    'needs-attention',
    /^Needs attention/,
    'Cleaned and refilled',
    'Wrote with it today',
    'Wrote with it today',
  ],

  'form-new': ['dry', 'Add combo'],
  'form-edit': ['pro', PILOT_CARD, 'Edit'],
  'form-pen-suggestions': ['dry', 'Add combo', fillField('Pen', 'pilot cus')],
  'form-ink-suggestions': [
    'dry',
    'Add combo',
    fillField('Pen', 'Lamy Safari'),
    fillField('Ink', 'iroshi'),
  ],
  'form-errors': ['dry', 'Add combo', fillField('Clean every (days)', '0'), 'Save'],
  'form-nib-picker': ['dry', 'Add combo', /^Nib/],
  'form-ink-type-picker': ['dry', 'Add combo', /^Ink type/, 'Shimmer', /^Ink type/],
  'form-wetness-picker': ['dry', 'Add combo', /^Wetness/],
  'form-paper-picker': ['pro', 'Add combo', /^Paper/],
  'form-brands-locked': ['dry', 'Add combo', /^Paper/],
  'form-save-failed': ['storage-full', PILOT_CARD, 'Edit', 'Save'],
  'form-discard': ['dry', 'Add combo', fillField('Pen', 'Grandad’s pen'), 'Close'],
  'form-long-names': ['long-names', LONG_NAME_CARD, 'Edit'],

  'detail-free': ['dry', PILOT_CARD],
  'detail-pro': ['pro', PILOT_CARD],
  'detail-three-tips': ['humid', /TWSBI Eco with/],
  'detail-no-weather': ['no-weather', PILOT_CARD],
  'detail-put-away': ['put-away', /^Lamy 2000/],
  'detail-notes': ['notes', PILOT_CARD, scrollToText('Your writing')],
  'detail-no-notes': ['dry', PILOT_CARD, scrollToText('Your writing')],
  'detail-papers': ['pro', PILOT_CARD, scrollToText('Try another paper')],
  'detail-delete': ['dry', PILOT_CARD, 'Delete combo'],
  'detail-long-names': ['long-names', LONG_NAME_CARD],

  'forecast-week': ['pro', PILOT_CARD, '7-day forecast'],
  'forecast-days-missing': ['old-forecast', PILOT_CARD, '7-day forecast'],
  'forecast-none': ['no-weather', PILOT_CARD, '7-day forecast'],
  'forecast-long-names': ['long-names', LONG_NAME_CARD, '7-day forecast'],

  'statistics-no-combos': ['pro-empty', 'Statistics'],
  'statistics-first-day': ['pro-first-day', 'Statistics'],
  'statistics-month': ['pro', 'Statistics'],
  'statistics-collection': ['pro', 'Statistics', scrollToText('Your collection')],
  'statistics-long-names': ['long-names', 'Statistics'],

  'settings-free': ['dry', 'Settings'],
  'settings-pro': ['pro', 'Settings'],
  'settings-notifications-denied': [
    'notifications-denied',
    'Settings',
    /^Best combo each morning/,
    scrollToText('Morning alert'),
  ],
  'settings-restore-found': ['pro', 'Settings', 'Restore purchases'],
  'settings-restore-not-found': ['dry', 'Settings', 'Restore purchases'],
  'settings-restore-failed': ['offline', 'Settings', 'Restore purchases'],
  'settings-delete': ['dry', 'Settings', 'Delete all data'],
  'settings-about': ['dry', 'Settings', 'About the scores'],

  'upgrade-loading-price': ['price-pending', 'Add combo'],
  'upgrade-ready': ['filled', 'Add combo'],
  'upgrade-buying': ['purchase-pending', 'Add combo', /^Buy Pro/],
  'upgrade-cancelled': [
    'purchase-cancelled',
    'Add combo',
    /^Buy Pro/,
    waitForText('Purchase cancelled'),
  ],
  'upgrade-failed': ['purchase-failed', 'Add combo', /^Buy Pro/, waitForText('didn’t go through')],
  'upgrade-store-unavailable': ['store-unavailable', /^Statistics/],
  'upgrade-already-pro': ['pro', 'Settings', 'Pro, Active'],

  'transfer-start': ['dry', ...OPEN_TRANSFER],
  'transfer-preview': ['empty', ...OPEN_IMPORT_PREVIEW],
  'transfer-problems': ['import-problems', ...OPEN_IMPORT_PREVIEW],
  'transfer-over-limit': [
    'import-problems',
    ...OPEN_IMPORT_PREVIEW,
    'Select all',
    scrollToText('Pelikan M400'),
  ],
  'transfer-invalid-file': ['import-workbook', ...OPEN_TRANSFER, /^Import a CSV file/],
  'transfer-import-done': ['empty', ...OPEN_IMPORT_PREVIEW, 'Import 3 combos'],
  'transfer-restore-dialog': ['pro', ...OPEN_RESTORE_DIALOG],
  'transfer-restore-done': ['pro', ...OPEN_RESTORE_DIALOG, 'Restore'],
};
