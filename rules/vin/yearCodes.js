import { patternFinder } from './patterns.js';

// What the tenth character holds, for makers that depart from North America's rule.
export const yearCodeOf = patternFinder(
  Object.entries({
    // Something else, such as a plant, a month or the steering side.
    none: `8AC 9BM[0-9] CAT JCB JMZ JSA NM0[A-Z]XX NM4 NMB SB1 SFD SJN TSM UU1
      VF1 VF6 VF7 VNE VS6 VSA VSK W1A W1K[0-9][0-9] W1N[0-9][0-9] W1T W1V
      WDB[0-9][0-9] WDC[0-9][0-9] WDD[0-9][0-9] WDF WEB WF0 WJM WKK[0-9]
      WME[0-9] XLE XLR YS2 ZCF ZFA[0-9] ZLA`,
    // A model year, in a market whose papers give the year of building or first registration.
    ahead: `8A1 8AD 8AF 8AG 8AJ 8AP 8AW 935 936 93C 93H 93K 93X 93Y 93Z 94D 953
      988 9BD 9BF 9BG 9BH 9BR 9BS 9BV 9BW JMB NLH SUU TMA TMB TRUZZZ U5Y U6Y VF3
      VR1 VR3 VR7 VSS VXK W0L W0V WAUZZZ WMA WP0ZZZ WP1ZZZ WUAZZZ WV1 WV2ZZZ WV3
      WV4 WVGZZZ WVWZZZ XTA XW8 YV2 YV3`,
    // The year of a chassis, whose motorhome or bus is often of the next.
    behind: '1F6.F5[3D] 1FC.F53 1FD.E4 3FC.F53 4VZ 5B4.P[56]7 W1X WDA',
  }),
);
