// The demo company, in Austin. Its people and street numbers are invented.
import { SETUP_STEPS } from '@dormer/domain';

export const DEMO_SLUG = 'live-oak-media';

export const COMPANY = {
  name: 'Live Oak Media',
  timeZone: 'America/Chicago',
  currency: 'USD',
  portalSlug: DEMO_SLUG,
};

export const SETTINGS = {
  brandVoice: 'Warm, confident and plain-spoken. Short sentences. A little Texas, never corny.',
  brandColor: '#0F766E',
  contactEmail: 'hello@liveoak.example',
  contactPhone: '(512) 555-0100',
  taxPercent: 8.25,
  paymentUrl: 'https://pay.liveoak.example',
  paymentInstructions: 'Pay by card with the link, or send a check to PO Box 41, Austin, TX 78701.',
  bookingNoticeHours: 12,
  setupDone: [...SETUP_STEPS],
};

export const CREW = [
  {
    name: 'Nora Whitfield',
    email: 'owner@example.com',
    role: 'owner',
    homeBase: { lat: 30.262, lng: -97.727 },
  },
  {
    name: 'Diego Salazar',
    email: 'photographer@example.com',
    role: 'photographer',
    homeBase: { lat: 30.217, lng: -97.796 },
  },
  {
    name: 'Priya Raman',
    email: 'priya@example.com',
    role: 'photographer',
    homeBase: { lat: 30.508, lng: -97.679 },
  },
  { name: 'Linh Pham', email: 'editor@example.com', role: 'editor', homeBase: null },
  { name: 'Marcus Bell', email: 'marcus@example.com', role: 'editor', homeBase: null },
] as const;

const client = (name: string, email: string, brokerage: string, line: number) => ({
  name,
  email: `${email}@example.com`,
  brokerage,
  phone: `(512) 555-01${line}`,
});

export const CLIENTS = [
  client('Mara Quinn', 'client', 'Hill Country Homes', 21),
  client('Tobin Vale', 'tobin', 'Vale & Daughters Realty', 34),
  client('Celeste Okafor', 'celeste', 'Bluebonnet Properties', 47),
  client('Hank Lindqvist', 'hank', 'Lakeline Realty Group', 52),
  client('Inés Carrillo', 'ines', 'Hill Country Homes', 63),
  client('Wes Abernathy', 'wes', 'Abernathy Estates', 78),
  client('June Takeda', 'june', 'Bluebonnet Properties', 85),
] as const;

export const SERVICES = [
  {
    name: 'Listing photos',
    description: 'Hand-blended interior and exterior photos, delivered the next morning.',
    price: 19_500,
    durationMin: 60,
    tiers: [
      { minSqft: 2000, price: 24_500, durationMin: 75 },
      { minSqft: 3500, price: 32_500, durationMin: 90 },
    ],
  },
  {
    name: 'Walkthrough video',
    description: 'A two-minute film set to music.',
    price: 35_000,
    durationMin: 60,
  },
  {
    name: '3D tour',
    description: 'A room-by-room tour that buyers can walk through.',
    price: 22_500,
    durationMin: 45,
  },
  {
    name: 'Drone',
    description: 'Eight aerial photos of the home and its lot.',
    price: 12_500,
    durationMin: 30,
    addOn: true,
  },
  {
    name: 'Floor plan',
    description: 'A clean 2D plan with room sizes.',
    price: 7500,
    durationMin: 15,
    addOn: true,
  },
  {
    name: 'Virtual twilight',
    description: 'Two exteriors turned to dusk.',
    price: 4500,
    durationMin: 0,
    addOn: true,
  },
];

export const STREETS = [
  { street: 'Kinney Ave, Austin, TX 78704', lat: 30.2558, lng: -97.7644 },
  { street: 'Avenue G, Austin, TX 78751', lat: 30.3062, lng: -97.7291 },
  { street: 'Lakeway Dr, Lakeway, TX 78734', lat: 30.3649, lng: -97.9862 },
  { street: 'Sam Bass Rd, Round Rock, TX 78681', lat: 30.5231, lng: -97.7147 },
  { street: 'Berkman Dr, Austin, TX 78723', lat: 30.3041, lng: -97.6975 },
  { street: 'Brushy Creek Rd, Cedar Park, TX 78613', lat: 30.5068, lng: -97.7859 },
  { street: 'Westlake Dr, Austin, TX 78746', lat: 30.3118, lng: -97.7843 },
  { street: 'Main St, Buda, TX 78610', lat: 30.0835, lng: -97.8412 },
  { street: 'Escarpment Blvd, Austin, TX 78749', lat: 30.2104, lng: -97.8721 },
  { street: 'Pecan St, Pflugerville, TX 78660', lat: 30.4412, lng: -97.6249 },
  { street: 'Shoal Creek Blvd, Austin, TX 78757', lat: 30.3489, lng: -97.7438 },
];

export const ACCESS_NOTES = [
  'Lockbox on the side gate, code 4417.',
  'The seller will be home. Friendly dog in the yard.',
  'Gate code 2280#. Key under the blue planter.',
  null,
];
