/** The SVG paths of the Planeside mark, an aircraft on its stand, in a 64 × 64 box. */
export const BRAND_MARK = {
  aircraft:
    'M32 8c2 0 3.4 2.6 3.4 5.6v8l16.6 10v4.4l-16.6-4.8v7.4l5 3.8v3.4L32 43.6l-8.4 2.2v-3.4l5-3.8v-7.4L12 36v-4.4l16.6-10v-8C28.6 10.6 30 8 32 8z',
  standMarking: 'M32 49v9M21 53.5h22',
};
