import { v5 as createNameBasedUuid } from 'uuid';

import type { Face } from '../roof/types';
import { roundTo } from './series';
import type { ReadyStudy } from './study';

const HASH_NAMESPACE = '6f1b0c1e-5d0a-4c57-9a55-0b7a3c2e8d41';

// Values go in arrays, because the database reorders the keys of an object.
function listFaceValues(face: Face) {
  return [
    [face.name, face.tilt, face.azimuth, face.panelCount, face.panelOrientation, face.setbackM],
    face.vertices.map(({ x, y, z }) => [x, y, z]),
    face.zones.map((zone) => [zone.lossPct, zone.vertices.map(({ x, y }) => [x, y])]),
  ];
}

/** Changes when the client, the roof, an input or a table changes what a proposal would print. */
export function computeInputsHash({ project, inputs, production }: ReadyStudy): string {
  const values = [
    [project.clientName, project.clientFirstName, project.address, project.postcode, project.city],
    production.faces.map(({ model }) => listFaceValues(model.face)),
    [inputs.panelWp, inputs.systemLossPct, inputs.consumptionKWh, inputs.manualSharePct],
    // "0.0110" and "0.011" are the same price.
    [inputs.buyPrice, inputs.sellPrice, inputs.systemCost].map(
      (amount) => amount && Number(amount),
    ),
    inputs.loadCurve?.levelsW,
    production.monthlyKWh.map((kWh) => roundTo(kWh, 1)),
  ];
  return createNameBasedUuid(JSON.stringify(values), HASH_NAMESPACE);
}
