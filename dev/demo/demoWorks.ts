/** Compliant works, with their price including tax. */
export const DEMO_WORKS = {
  heatPump: {
    sheetCode: 'BAR-TH-171',
    costAmount: '14200',
    params: {
      heatedAreaM2: 112,
      etasPct: 134,
      usage: 'heating',
      emitterType: 'radiators',
      controllerClass: 'VI',
      hasSizingNote: true,
      hasProductSheet: true,
      hasOtherHeatingSystem: false,
      replacedHeating: 'oil',
      isApprovedModel: true,
    },
  },
  geothermalPump: {
    sheetCode: 'BAR-TH-172',
    costAmount: '23800',
    params: {
      heatedAreaM2: 145,
      etasPct: 178,
      usage: 'heating',
      emitterType: 'low_temperature',
      controllerClass: 'VII',
      hasSizingNote: true,
      hasOtherHeatingSystem: false,
      replacedHeating: 'gas',
      isApprovedModel: true,
    },
  },
  airHeatPump: {
    sheetCode: 'BAR-TH-129',
    costAmount: '6900',
    params: { heatedAreaM2: 96, scop: 4.6, nominalPowerKw: 7 },
  },
  waterHeater: {
    sheetCode: 'BAR-TH-148',
    costAmount: '3100',
    params: { loadProfile: 'L', waterHeatingEfficiencyPct: 128 },
  },
  pelletBoiler: {
    sheetCode: 'BAR-TH-113',
    costAmount: '17600',
    params: {
      nominalPowerKw: 18,
      etasPct: 83,
      controllerClass: 'VI',
      feedType: 'automatic',
      siloVolumeL: 400,
      particleEmissions: 18,
      ogcEmissions: 9,
      coEmissions: 160,
      noxEmissions: 140,
      replacedHeating: 'oil',
    },
  },
  attic: {
    sheetCode: 'BAR-EN-101',
    costAmount: '2650',
    params: { insulatedAreaM2: 88, insulationLocation: 'attic_floor', thermalResistance: 7.5 },
  },
  /** Below the sheet's threshold, to show a failing criterion. */
  thinRoofSlope: {
    sheetCode: 'BAR-EN-101',
    costAmount: '5400',
    params: { insulatedAreaM2: 72, insulationLocation: 'roof_slope', thermalResistance: 5.2 },
  },
  walls: {
    sheetCode: 'BAR-EN-102',
    costAmount: '16900',
    params: { insulatedAreaM2: 124, thermalResistance: 3.9 },
  },
};

export type DemoWorksName = keyof typeof DEMO_WORKS;
