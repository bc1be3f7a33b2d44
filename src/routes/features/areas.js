import {AreaSketch} from '~screens/areas/AreaSketch';

export const areaScreens = {AreaSketch};
