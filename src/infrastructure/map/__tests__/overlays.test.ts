import { createOverlays } from '../style/overlays'

test("a pin's color is selected by its status, with the last color for assigned", () => {
  const layers = createOverlays('light').flatMap(overlay => overlay.layers)

  expect(layers.find(layer => layer.id === 'pins-circle')?.paint).toMatchObject({
    'circle-color': [
      'match',
      ['get', 'status'],
      'in_progress',
      '#8A5200',
      'completed',
      '#5B3FB0',
      'submitted',
      '#17693A',
      'reassigned',
      '#556074',
      '#1D5BB0'
    ]
  })
})
