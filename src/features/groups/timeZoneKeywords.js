/** Search terms by zone, for well-known names that @vvo/tzdb lacks: it has four cities a zone and no regions. */
export const TIME_ZONE_KEYWORDS = {
  'America/New_York':
    'USA, ET, East Coast, NYC, Boston, Washington DC, D.C., Miami, Atlanta, Orlando, Tampa, Jacksonville, Naples, Charlotte, Raleigh, Pittsburgh, Baltimore, Cleveland, Columbus, Cincinnati, Richmond, Buffalo, Connecticut CT, Delaware, Florida FL, Georgia, Kentucky KY, Maine ME, Maryland MD, Massachusetts, New Hampshire NH, New Jersey NJ, NY, North Carolina NC, Ohio, Pennsylvania PA, Rhode Island, South Carolina SC, Vermont VT, West Virginia WV, VA, GA',
  'America/Chicago':
    'USA, CT, Austin, Fort Worth, Nashville, Memphis, Minneapolis, Milwaukee, New Orleans, St. Louis, St Louis, Kansas City KS, Omaha, Alabama, Arkansas, Illinois, Iowa IA, Louisiana, Minnesota MN, Mississippi MS, Missouri MO, Nebraska, Oklahoma, South Dakota SD, Tennessee TN, Texas TX, Wisconsin',
  'America/Denver':
    'USA, MT, Salt Lake City, Boulder, Colorado, Idaho, Montana, New Mexico NM, Utah, Wyoming',
  'America/Phoenix': 'USA, Scottsdale, Arizona AZ',
  'America/Los_Angeles':
    'USA, PT, West Coast, LA, SF, Bay Area, Seattle, Portland, Las Vegas, Sacramento, Oakland, Palm Springs, California, Nevada NV, Oregon, Washington State',
  'America/Anchorage': 'USA, Alaska AK',
  'Pacific/Honolulu': 'USA, Hawaii, Maui',
  'America/Toronto': 'Montreal, Ottawa, Ontario, Quebec QC',
  'America/Vancouver': 'Victoria, British Columbia BC',
  'America/Edmonton': 'Calgary, Alberta AB',
  'America/Winnipeg': 'Manitoba MB',
  'America/Halifax': 'Nova Scotia NS',
  'America/Regina': 'Saskatchewan SK',
  'America/Sao_Paulo': 'Brasil, Brasilia',
  'Europe/London':
    'UK, U.K., Great Britain, British, England, Scotland, Wales, Northern Ireland, Edinburgh, Cardiff, Leeds, Liverpool, Bristol, Sheffield, Newcastle, Nottingham, Oxford, Cambridge, Brighton, Greenwich',
  'Europe/Amsterdam': 'Holland, Nederland',
  'Europe/Berlin': 'Deutschland, Frankfurt, München, Cologne, Stuttgart',
  'Europe/Madrid': 'España, Seville, Malaga, Mallorca',
  'Europe/Rome': 'Italia, Roma, Milano, Florence, Venice',
  'Europe/Paris': 'Nice, Bordeaux',
  'Europe/Prague': 'Czech Republic, Czechia',
  'Europe/Istanbul': 'Turkey, Türkiye',
  'Europe/Zurich': 'Geneva, Bern',
  'Asia/Kolkata': 'New Delhi, Bangalore, Bombay, Chennai, Pune, Ahmedabad, Gurgaon',
  'Asia/Dubai': 'UAE',
  'Asia/Shanghai': 'Beijing',
  'Asia/Tokyo': 'Kyoto',
  'Asia/Makassar': 'Bali',
  'Asia/Karachi': 'Islamabad',
  'Australia/Sydney': 'Canberra, Melbourne, Victoria VIC, New South Wales NSW',
  'Australia/Brisbane': 'Queensland QLD',
  'Australia/Perth': 'Western Australia WA',
  'Australia/Adelaide': 'South Australia SA',
  'Pacific/Auckland': 'NZ, Aotearoa',
};
