import { ArticleScreen } from './ArticleScreen';

const SECTIONS = [
  {
    title: 'Map and routes',
    text: '© OpenStreetMap contributors, under the Open Database License. See openstreetmap.org/copyright. If a gate or path is wrong, you can correct it there for every rider.',
  },
  {
    title: 'Postal codes',
    text: 'From OpenStreetMap and, depending on the region, GeoNames (geonames.org, CC BY 4.0) or Code-Point Open, which contains Ordnance Survey, Royal Mail and National Statistics data © Crown copyright and database right, © Royal Mail copyright and database right.',
  },
  {
    title: 'Typeface and icons',
    text: 'Manrope, under the SIL Open Font License. Lucide icons, under the ISC License.',
  },
];

export function CreditsScreen() {
  return <ArticleScreen title="Credits" sections={SECTIONS} />;
}
