import { ArticleScreen } from './ArticleScreen';

const SECTIONS = [
  {
    title: 'On your phone',
    text: 'Your name, stable, contacts, routes and past rides are kept on this phone. There is no account, no advertising and no analytics.',
  },
  {
    title: 'During a ride',
    text: "Your name, number, position, planned route, battery level and your contacts' details go to the Hoofway server, so that it can show your ride and send the alarm.",
  },
  {
    title: 'Who can see you',
    text: "Anyone who has a ride's link can see that ride, including where it started. Each ride has a new link, and it stops updating when the ride ends.",
  },
  {
    title: 'After a ride',
    text: 'The server deletes the ride 24 hours after it ends. Deleting it from History removes it sooner.',
  },
  {
    title: 'Planning and maps',
    text: 'Searches, route points and the parts of the map that you look at are sent to the server to get an answer. They are not stored.',
  },
];

export function PrivacyScreen() {
  return <ArticleScreen title="Privacy" sections={SECTIONS} />;
}
