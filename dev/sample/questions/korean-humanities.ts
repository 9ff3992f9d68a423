import { multipleChoice, type Exercise } from './exercise';

const taxReform: Exercise = {
  title: '조선 후기의 수취 제도',
  tags: ['조선'],
  level: 3,
  category: 'memorise',
  cause: 'guessed',
  prompt: '다음에서 설명하는 제도로 옳은 것은? [2점]',
  passage: [
    '방납의 폐단을 줄이기 위해 광해군 때 경기도에서 처음 시행하였다. 집집마다 거두던 특산물 대신 토지 결수에 따라 쌀, 베, 동전 등을 내게 하였으며, 그 결과 관청에 물품을 조달하는 공인이 성장하였다.',
  ],
  ...multipleChoice(['과전법', '균역법', '대동법', '영정법', '호포제'], 2),
  note: '공납은 대동법, 군포는 균역법, 전세는 영정법.',
  working: { right: ['1608 → 1708', '3'], wrong: ['2 ?  4 ?', '2'] },
};

const goryeoKing: Exercise = {
  title: '고려 광종의 정책',
  tags: ['고려'],
  level: 2,
  category: 'memorise',
  textOnly: true,
  prompt:
    '고려 광종이 호족의 경제적·군사적 기반을 약화하려고, 억울하게 노비가 된 사람을 조사하여 양인으로 되돌린 법의 이름을 쓰시오.',
  answer: '노비안검법',
  explanationText:
    '광종은 956년에 **노비안검법**을, 958년에 **과거제**를 시행하여 왕권을 강화하였다.',
  working: { right: ['956'], wrong: ['958 ?'] },
};

const sunkCost: Exercise = {
  title: '비문학: 매몰 비용',
  tags: ['독서'],
  level: 4,
  cause: 'misread',
  prompt: '다음 글의 내용과 일치하지 않는 것은?',
  passage: [
    '이미 지출하여 어떤 선택을 하더라도 돌려받을 수 없는 비용을 매몰 비용이라고 한다. 합리적인 의사 결정에서는 앞으로 생길 편익과 비용만을 비교해야 하므로 매몰 비용은 고려 대상이 아니다. 반면 어떤 대안을 고르느라 포기한 대안 가운데 가장 큰 가치인 기회비용은 반드시 따져 보아야 한다.',
    '그러나 사람들은 흔히 매몰 비용에 얽매인다. 환불이 안 되는 표를 샀다는 이유만으로 지루한 공연을 끝까지 보는 경우가 그렇다. 자리를 지키든 떠나든 푯값은 돌아오지 않는데도, 남은 시간을 더 즐겁게 보낼 기회까지 잃는 것이다.',
    '이러한 태도는 손실을 인정하기 싫어하는 심리에서 비롯하며, 처음 결정을 내린 사람에게서 더 강하게 나타난다. 그래서 일부 기업은 사업을 시작한 사람이 아닌 다른 사람에게 그 사업을 계속할지 판단하게 한다.',
  ],
  ...multipleChoice(
    [
      '매몰 비용은 선택과 관계없이 회수할 수 없다.',
      '합리적인 의사 결정에서는 기회비용을 제외한다.',
      '매몰 비용에 얽매이면 다른 기회를 잃을 수 있다.',
      '손실을 인정하기 싫은 심리는 판단에 영향을 준다.',
      '사업의 시작과 지속을 다른 사람이 결정하기도 한다.',
    ],
    1,
  ),
  note: '발문의 ‘않는’에 먼저 표시하기.',
  working: { right: ['1 O   2 X   3 O   4 O   5 O', '2'], wrong: ['1 O', '1'] },
};

const spelling: Exercise = {
  title: '한글 맞춤법',
  tags: ['맞춤법'],
  level: 1,
  category: 'memorise',
  prompt: '다음 중 맞춤법에 맞는 문장은?',
  ...multipleChoice(
    [
      '오늘은 웬지 기분이 좋다.',
      '소문이 금새 온 마을에 퍼졌다.',
      '시험이 몇일 남지 않았다.',
      '나가기 전에 문을 꼭 잠갔다.',
    ],
    3,
  ),
  note: '왠지, 금세, 며칠.',
  working: { right: ['1 X   2 X   3 X', '4'], wrong: ['1 X   3 X', '2'] },
};

export const koreanHistory = [taxReform, goryeoKing];
export const koreanLanguage = [spelling, sunkCost];
