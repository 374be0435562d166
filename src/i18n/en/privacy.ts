export const privacy = {
  title: 'Privacy',
  headline: 'Your lists are yours',
  summary: 'Listwren has no account, no ads and no tracking. We never ask for your name or email.',
  sections: {
    device: {
      title: 'On your device',
      paragraphs: [
        "Your lists, categories and settings are stored on this device. They are included in the phone's own device backup, so they come back when you restore that backup to a new phone.",
      ],
    },
    cloud: {
      title: 'In your iCloud',
      paragraphs: [
        'Cloud sync is off until you turn it on. Your lists and categories then go to your own private iCloud storage, never through our server, and we cannot read them.',
        'They are encrypted in transit and in iCloud. With Advanced Data Protection on for your Apple Account, only your devices hold the keys. Without it, Apple holds them too.',
        'Deleted lists and items are erased after 30 days. Only a marker with no text remains, so that your other devices delete them too.',
      ],
    },
    ai: {
      title: 'When you use AI',
      paragraphs: [
        "Tapping Generate or Regenerate sends the title, the description and your language and region setting through our server to {{provider}}, whose own terms govern that text. Suggest more also sends up to {{maxExistingItems}} of that list's items. Notes and other lists are never sent.",
        'To count generations, our server receives a random identifier made on this device, also when you open an AI screen, and with Pro your App Store receipt. Neither is passed on.',
      ],
    },
    server: {
      title: 'What our server keeps',
      paragraphs: [
        'It never stores or logs what you write, or what the AI writes back.',
        "It keeps the random identifier and its count of generations until the month ends. With Pro, it keeps them with your subscription's transaction number until the day ends.",
        'To limit abuse, it counts requests for an hour under a short code that many network addresses share. Your address itself is not stored.',
      ],
    },
    analytics: {
      title: 'Usage analytics',
      paragraphs: [
        "Listwren reports which screens are opened, that a list was created or AI was used, and a crash's type and position in the app's code, along with the app version and platform. Reports carry no identifier and none of your text.",
        'They go only to our server, which keeps daily totals for 90 days. Turning off Usage analytics in Settings stops them at once, including any not yet sent.',
      ],
    },
    purchases: {
      title: 'Purchases',
      paragraphs: ['Apple handles payment. We never see your card or your Apple Account details.'],
    },
  },
} as const;
