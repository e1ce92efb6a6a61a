export const map = {
  field: {
    chooseOnMap: 'Choose on map',
    locate: 'Locate me',
    chosen: 'Chosen',
    change: 'Change the location',
    clear: 'Clear the location',
  },
  picker: {
    title: 'Choose a location',
    hint: 'Tap the map, or hold and drag the pin',
    confirm: 'Confirm location',
    useMyLocation: 'Use my location',
    permissionReason: 'Location is used to place the pin, only while the app is open.',
    denied: 'Location access is off, so your position cannot be read.',
    unavailable: 'No position found. Turn on location services and try again outdoors.',
    offline: 'You are offline. The map may be incomplete.',
    noMap: 'This phone cannot show a map',
    noMapMessage:
      'Use your location if you are there now, or go back and describe the place in words.',
    located: 'Location found',
  },
  preview: { mapOf: 'Map of {{title}}', distance: '{{distance}} away' },
  navigation: {
    action: 'Navigate',
    title: 'Navigate with',
    apps: { apple: 'Apple Maps', amap: 'AMap', baidu: 'Baidu Maps' },
    appMissing: '{{app}} is not installed. Try another map app.',
  },
};
