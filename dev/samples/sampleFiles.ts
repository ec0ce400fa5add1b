export const COMPANION_CSV = `Pen;Ink;Date Inked;Date Cleaned;Comment
Pilot Metropolitan, Black, M;Pilot Iroshizuku Tsuki-yo - bottle;2026-12-19;;
Faber-Castell Loom, Gunmetal;Diamine Ancient Copper - sample;2026-12-27;;
Platinum Preppy, Clear, EF;Platinum Carbon Black - cartridge;2026-12-30;;
Lamy AL-Star, Graphite, F;Waterman Serenity Blue - bottle;2026-09-03;2026-10-01;
`;

/** Has more rows than the free limit, and one of each problem that blocks a row. */
export const PROBLEM_CSV = `Pens to bring in

Pen,Nib,Ink,Paper,Date inked
Jinhao X750,Zebra G,Diamine Sherwood Green,thin,
Pelikan M400,Medium,Pelikan 4001 Royal Blue,Rhodia 80,03/11/2026
"Sailor Professional Gear Slim Shikiori Sound of Rain, Spring Rain edition",MF,Sailor Kiwaguro,,
Kaweco Liliput,EF,Diamine Oxblood,standard,
Opus 88 Jazz,Broad,Rohrer & Klingner Salix,heavy,
Parker 45,Fine,,,
`;

/** The first bytes of an Excel 97 workbook. */
export const WORKBOOK_BYTES = Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1);
