import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'crash-screen',
    url: '/routes',
    // The route's screen throws on a stored route whose `hazards` is not a list.
    async run({ phone, demoData }) {
      await phone.evaluate(({ runtime }, route) => runtime.routes.saveRoute('Damaged', route), {
        ...demoData.routes[0].route,
        hazards: null,
      });
      await phone.tap(/^Damaged/);
      await phone.getByRole('heading', "This screen couldn't be shown").waitFor();
    },
  },
];
