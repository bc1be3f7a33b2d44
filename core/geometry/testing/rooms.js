// Whole rooms with worked figures, for tests and benchmarks. Each is still open to more steps.
import {sketchArea} from '../sketch/examples.js';

export const halfTiledBathroom = () =>
  sketchArea()
    .outline('rectangle', [2.9, 2.3])
    .walls([1, 2, 3, 4], 1.2)
    .add('bath')
    .tile({isTiled: true})
    .add('tray')
    .tile({tilesBehind: true})
    .onWall(3, 'boxing', {'gap:2': 1.5})
    .onWall(2, 'niche', {'gap:4': 0.3})
    .onWall(3, 'door', {widthM: 0.76, depthM: 2, 'gap:4': 0.2})
    .onWall(4, 'window', {returnM: 0.15, 'gap:4': 0.3});

export const threeRooms = (lastRoom = {}) => {
  const built = sketchArea()
    .outline('rectangle', [6, 5])
    .add('island', {widthM: 2, depthM: 1})
    .onWall(1, 'door', {widthM: 2.4})
    .join(2, {
      name: 'Hall',
      firstName: 'Kitchen',
      alongM: 1.2,
      awayM: 4,
      doorM: 0.8,
      thicknessM: 0.1,
    });
  const farEnd = built.named('').sketch.faces[1].corners[2].id;
  return built
    .onWall(farEnd, 'door', {widthM: 0.9})
    .join(1, {
      name: 'WC',
      alongM: 0.9,
      awayM: 1.5,
      doorM: 0.7,
      thicknessM: 0.1,
      ...lastRoom,
    })
    .lengths('skirting', true);
};

export const stairs = () =>
  sketchArea().stairs({steps: 13, widthM: 0.9, goingM: 0.25, riseM: 0.2});
