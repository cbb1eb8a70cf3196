import { ALL_JAMO } from './jamo';
import { getJamoInfo } from './jamoInfo';

describe('getJamoInfo', () => {
  it.each([
    ['ㄱ', '기역', 'giyeok', 'g/k'],
    ['ㅎ', '히읗', 'hieut', 'h'],
    ['ㅆ', '쌍시옷', 'ssang-siot', 'ss'],
    ['ㅢ', '의', 'ui', 'ui'],
    ['ㄻ', '리을미음', 'rieul-mieum', 'm'],
  ])('describes %s', (jamo, name, romanizedName, sound) => {
    expect(getJamoInfo(jamo)).toEqual({ jamo, name, romanizedName, sound });
  });

  it.each(ALL_JAMO)('gives %s a Korean name and Latin spellings', (jamo) => {
    expect(getJamoInfo(jamo)).toMatchObject({
      name: expect.stringMatching(/^[가-힣]+$/),
      romanizedName: expect.stringMatching(/^[a-z-]+$/),
      sound: expect.stringMatching(/^[a-z/]+$/),
    });
  });

  it('throws for a syllable', () => {
    expect(() => getJamoInfo('가')).toThrow(RangeError);
  });
});
