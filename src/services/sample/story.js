// Six weeks of the sample business: one job paid, one overdue, one quoted and
// one measured and priced, ready to send.
import {exampleAreas, sketchArea} from '../../../core/geometry/index.js';
import {reusableChoicesOf} from '../../../core/pricing/index.js';

const customer = (name, count, street) => ({
  name,
  phone: `0770090020${count}`,
  email: `customer${count}@example.com`,
  address: `${street}\nSampleton\nZZ${count} 3CD`,
});

/** Each is what `measureAndPrice` takes. Every name and address is made up. */
export const sampleJobs = ({choose}) => {
  const {bathroom, kitchen, splashback} = exampleAreas();
  const floor = choose('Porcelain floor tile', 'Floor tiling');
  const walls = choose('Ceramic wall tile', 'Wall tiling', {
    pattern: 'brick_half',
    trim: true,
  });
  return {
    hall: {
      customer: customer('Jo Example', 4, '8 Church Walk'),
      title: 'Hall floor',
      area: sketchArea().outline('l', [4, 2, 1, 1]).named('Hall'),
      zones: {main: floor},
      scope: 'Tile the hall floor in porcelain, and grout it.',
    },
    splashback: {
      customer: customer('Robin Sample', 3, '27 Station Road'),
      title: 'Herringbone splashback',
      area: splashback,
      zones: {main: choose('Metro tile', 'Day rate', {pattern: 'herringbone'})},
      scope: 'Tile the kitchen splashback and hob panel in herringbone.',
    },
    bathroom: {
      customer: customer('Alex Example', 1, '12 Orchard Lane'),
      title: 'Family bathroom',
      area: bathroom,
      zones: {walls, main: floor},
      scope:
        'Tile the bathroom walls to the ceiling, with the window reveal and a niche over the bath, and tile the floor. Grout, trim and seal.',
    },
    kitchen: {
      customer: customer('Sam Sample', 2, '3 Mill Row'),
      title: 'Kitchen floor',
      area: kitchen,
      zones: {main: floor},
      scope:
        'Tile the kitchen floor round the island in porcelain, and grout it.',
    },
  };
};

/** `daysAgo` sets the day of the steps that follow. */
export const addSampleJobs = async (tiler, daysAgo) => {
  const jobs = sampleJobs(tiler);
  const win = async job => {
    const quote = await tiler.quote(await tiler.measureAndPrice(job));
    await tiler.answer(quote, 'accepted');
    return quote;
  };
  await tiler.add('combination', {
    name: 'Porcelain floor',
    ...reusableChoicesOf(jobs.hall.zones.main),
  });

  const hall = await win(jobs.hall);
  await daysAgo(34);
  const splashback = await win(jobs.splashback);
  await daysAgo(20);
  const overdue = await tiler.finishAndInvoice(splashback);
  await daysAgo(10);
  await tiler.pay(overdue, 150);
  const paid = await tiler.finishAndInvoice(hall);
  await daysAgo(3);
  await tiler.quote(await tiler.measureAndPrice(jobs.bathroom));
  await daysAgo(0);
  await tiler.pay(paid);
  await tiler.measureAndPrice(jobs.kitchen);
};
