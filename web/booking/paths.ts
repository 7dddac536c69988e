/** The addresses that pages link to, below the path of the site. */
export const paths = {
  salon: (slug: string) => `/${slug}`,
  privacy: (slug = '') => `/adatkezeles/${slug}`,
  manage: (link: string) => `/f/${link}`,
  calendar: (link: string) => `/f/${link}/idopont.ics`,
  script: (version: string) => `/assets/${version}/page.js`,
  icon: '/assets/icon.svg',
  preview: '/assets/preview.png',
  deskApp: '/app/',
};
