export interface Palette {
  keywordPattern: RegExp;
  /** From the top of the picture to the horizon. */
  sky: [string, string, string];
  /** From the farthest layer to the nearest. */
  land: [string, string, string, string];
  light: string;
  accent: string;
  weather: 'clouds' | 'stars' | 'snow' | 'petals' | 'rain';
}

export const PALETTES: Palette[] = [
  {
    keywordPattern: /\b(night|moon|star|space|dream)|밤|야경|달빛|별|우주|꿈/i,
    sky: ['#0B1033', '#27296B', '#7560B0'],
    land: ['#54509C', '#38387C', '#222558', '#101335'],
    light: '#FFF3C9',
    accent: '#FFD27A',
    weather: 'stars',
  },
  {
    keywordPattern: /\b(snow|winter|frost|christmas)|눈|겨울|크리스마스/i,
    sky: ['#6C93CF', '#B3CDEE', '#FBE9EC'],
    land: ['#D5E2F6', '#9FB8DF', '#5F80B5', '#2C4673'],
    light: '#FFFFFF',
    accent: '#F2788A',
    weather: 'snow',
  },
  {
    keywordPattern: /\b(rain|storm|fog|mist)|비 오|비가|빗|안개/i,
    sky: ['#38506B', '#7293A8', '#CBDAD9'],
    land: ['#8FAAB4', '#628594', '#3C5E70', '#1D3545'],
    light: '#EEF5F2',
    accent: '#FFCF70',
    weather: 'rain',
  },
  {
    keywordPattern: /\b(spring|blossom|cherry|pink)|봄|벚꽃|분홍/i,
    sky: ['#7FB8F0', '#D9CDF5', '#FFE5E0'],
    land: ['#F3BBD3', '#DC8FB8', '#A3659F', '#5A3F73'],
    light: '#FFFAF0',
    accent: '#FFD0E1',
    weather: 'petals',
  },
  {
    keywordPattern: /\b(autumn|fall|maple|gold)|가을|단풍/i,
    sky: ['#D9714A', '#F5B069', '#FDEBB9'],
    land: ['#E9A561', '#CF7340', '#9A4430', '#54242A'],
    light: '#FFF7DC',
    accent: '#FFC53D',
    weather: 'petals',
  },
  {
    keywordPattern: /\b(sunset|dusk|evening)|노을|석양|저녁|해 질/i,
    sky: ['#4B2A86', '#E2598B', '#FFC582'],
    land: ['#C8608A', '#8F4180', '#582C69', '#2A1843'],
    light: '#FFF0C7',
    accent: '#FFB067',
    weather: 'clouds',
  },
  {
    keywordPattern: /\b(sunrise|dawn|morning|pastel)|일출|새벽|아침|파스텔/i,
    sky: ['#6F7BDB', '#D3A5EC', '#FFDDBF'],
    land: ['#B99AD9', '#8677C0', '#53559B', '#292F60'],
    light: '#FFF8E6',
    accent: '#FFB8C6',
    weather: 'clouds',
  },
  {
    keywordPattern: /\b(summer|sunny|noon|afternoon|green)|여름|맑은|한낮|오후|초록/i,
    sky: ['#2F9BDB', '#8AD6EE', '#F1F9D8'],
    land: ['#8FD3C0', '#4FB3A2', '#25857F', '#114C56'],
    light: '#FFFDE8',
    accent: '#FF8F7A',
    weather: 'clouds',
  },
];
