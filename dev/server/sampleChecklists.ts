interface SampleChecklist {
  /** Matched against the title and description. */
  pattern: RegExp;
  items: string[];
}

export const SAMPLE_CHECKLISTS: SampleChecklist[] = [
  {
    pattern: /beach|swim|surf/i,
    items: [
      'Check the weather and tide times',
      'Swimsuits',
      'Beach towels',
      'Sunscreen SPF 50',
      'Sun hats and sunglasses',
      'Flip-flops',
      'Beach umbrella',
      'Cooler with ice packs',
      'Water bottles and snacks',
      'Warm layer for the evening',
    ],
  },
  {
    pattern: /trip|travel|flight|holiday|vacation|pack|camp/i,
    items: [
      'Confirm the bookings',
      'Check passports and ID',
      'Download tickets and offline maps',
      'Pack an outfit for each day',
      'Comfortable walking shoes',
      'Toiletries and medicines',
      'Chargers and a power bank',
      'Rain jacket',
      'Lock the windows and doors',
    ],
  },
  {
    pattern: /grocer|shop|dinner|cook|meal|party/i,
    items: [
      '6 tomatoes',
      'Baby spinach',
      'Onions and garlic',
      '2 lemons',
      'Sourdough bread',
      '500 g pasta',
      'Olive oil',
      '12 eggs',
      '1.5 l milk',
      'Parmesan',
    ],
  },
  {
    pattern: /study|exam|learn|course|revis/i,
    items: [
      'List the topics in the syllabus',
      'Mark the three weakest topics',
      'Block daily study time',
      'Summarise each chapter on one page',
      'Make flashcards for key terms',
      'Do a timed practice paper',
      'Review every mistake',
      'Sleep well the night before',
    ],
  },
  {
    pattern: /clean|chore|house|home|tidy/i,
    items: [
      'Open the windows',
      'Start a load of laundry',
      'Put away the clutter',
      'Dust shelves and lamps',
      'Wipe the kitchen counters',
      'Scrub the bathroom',
      'Change the bed linen',
      'Vacuum and mop the floors',
      'Take out the recycling',
    ],
  },
  {
    pattern: /work|project|launch|meeting|release/i,
    items: [
      'Write a one-page brief',
      'Agree on scope and deadline',
      'Give each task an owner',
      'List the main risks',
      'Prepare a first draft',
      'Collect feedback',
      'Get final sign-off',
      'Announce the result',
    ],
  },
];

/** Used when no pattern matches, and for suggestions once a sample's own items are in the list. */
export const GENERAL_ITEMS = [
  'Pick a date',
  'Set a budget',
  'Ask who wants to join',
  'Check what you already have',
  'Buy what is missing',
  'Borrow what you need only once',
  'Check opening hours',
  'Plan how to get there',
  'Share the plan',
  'Set a reminder for the day before',
  'Charge your phone',
  'Make a backup plan',
  'Save useful phone numbers',
  'Keep the receipts',
  'Leave time for a break',
  'Take a few photos',
  'Return what you borrowed',
  'Note what to change next time',
];
