import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'crash-screen',
    url: '/routes',
    // The route's screen throws on a stored route with a hazard outside its `points`.
    async run({ phone, demoData }) {
      await phone.evaluate(({ runtime }, route) => runtime.routes.saveRoute('Damaged', route), {
        ...demoData.routes[0].route,
        hazards: [{ type: 'gate' as const, atIndex: -1 }],
      });
      await phone.tap(/^Damaged/);
      await phone.getByRole('heading', "This screen couldn't be shown").waitFor();
    },
  },
];
