import {
  colors,
  fontWeights,
  menuSizes,
  radius,
  sizes,
  space,
  surfaces,
  tones,
  typeScale,
  webFontFamily,
  widths,
  type FontWeight,
  type TextVariant,
} from '@tableside/design';

const { xs, sm, md, lg } = space;
const { touch } = sizes;
const { page, field, chip } = surfaces.guest;

function type(variant: TextVariant, weight?: FontWeight): string {
  const { fontSize, lineHeight, weight: usual } = typeScale[variant];
  return `font-size:${fontSize}px;line-height:${lineHeight}px;font-weight:${fontWeights[weight ?? usual]}`;
}

const clamp = (lines: number) =>
  `display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:${lines};overflow:hidden`;
const row = (gap: number) => `display:flex;align-items:center;gap:${gap}px`;
const pill = `min-height:${touch}px;min-width:${touch}px;border-radius:${radius.pill}px;justify-content:center`;
const LINES = `:is(h1,h2,p,.name,.about)`;

/** Each rule mirrors a style of the app's Menu screen; a browser test holds the two to the same positions. */
const RULES = [
  `&{position:fixed;inset:0;z-index:1;display:flex;flex-direction:column;background:${page};color:${colors.ink};font-family:${webFontFamily};${type('body')};overflow-wrap:break-word}`,
  `&[hidden]{display:none}`,
  `& :where(*){box-sizing:border-box;margin:0}`,
  `& :where(button,input){border:0;padding:0;background:none;color:inherit;font:inherit;cursor:pointer}`,
  `& svg{flex:none;fill:none;stroke:currentColor;stroke-width:2;stroke-linecap:round;stroke-linejoin:round}`,
  `&[dir=ltr] ${LINES}{text-align:left}`,
  `&[dir=rtl] ${LINES}{text-align:right}`,
  `&>:not(nav){width:100%;max-width:${widths.page}px;margin:0 auto}`,
  `& header{${row(sm)};padding:${lg}px ${lg}px 0}`,
  `& header div{flex:1;min-width:0}`,
  `& h1{${type('title')};${clamp(2)}}`,
  `& p{${type('secondary')};${clamp(2)};color:${colors.secondary}}`,
  `& [data-tap=language]{${row(xs)};${pill};${type('secondary', 'medium')};max-width:35%;padding:0 ${md}px;background:${field}}`,
  `& [data-tap=language] bdi{overflow:hidden;white-space:nowrap;text-overflow:ellipsis}`,
  `& .round{${row(0)};${pill};background:${field}}`,
  `& .round[data-tap=call]{background:${colors.call};color:${colors.white}}`,
  `& .tools{${row(sm)};padding:${md}px ${lg}px 0}`,
  `& label{${row(sm)};${pill};flex:1;padding:0 ${lg}px;background:${field};color:${colors.placeholder}}`,
  `& input{flex:1;min-width:0;height:${touch}px;color:${colors.ink};cursor:text}`,
  `& ::placeholder{color:${colors.placeholder}}`,
  `& :is(.chips,.picks){${row(sm)};flex:none;padding:${md}px ${lg}px ${xs}px;overflow-x:auto;scrollbar-width:none}`,
  `& :is(.chips,.picks) button{${row(xs)};${pill};${type('secondary', 'medium')};flex:none;padding:0 ${lg}px}`,
  `& .chips button{background:${chip}}`,
  `& .chips button:first-child{background:${colors.brand};font-weight:${fontWeights.bold}}`,
  `& div.picks{padding-block:${xs}px 0}`,
  `& div.picks button{padding:0 ${md}px;box-shadow:inset 0 0 0 1px ${colors.line}}`,
  `& main{flex:1;overflow-y:auto}`,
  `& h2{${type('section')};padding:${md}px ${lg}px ${xs}px}`,
  `& section{display:grid;grid-template-columns:repeat(auto-fill,minmax(min(100%,${menuSizes.list.minWidth}px),1fr));column-gap:${menuSizes.list.gap}px;padding:0 ${lg}px}`,
  `& article{display:flex;gap:${lg}px;padding:${md}px 0;border-bottom:1px solid ${colors.hairline}}`,
  `& article>div{display:flex;flex-direction:column;flex:1;min-width:0}`,
  `& img{width:${menuSizes.rowPhoto}px;aspect-ratio:1;align-self:start;object-fit:cover;border-radius:${radius.photo}px}`,
  `& .words{display:flex;flex-direction:column;align-items:stretch;flex:1}`,
  `& .name{${type('name')};${clamp(3)}}`,
  `& .about{${type('secondary')};${clamp(2)};color:${colors.secondary}}`,
  `& img+div .about{display:block;white-space:nowrap;text-overflow:ellipsis}`,
  `& .facts{display:flex;flex-wrap:wrap;column-gap:${md}px;padding:2px 0;${type('caption')};color:${colors.secondary}}`,
  `& .facts span{${row(xs)}}`,
  `& .facts svg{color:${colors.green}}`,
  `& :is(.rating,.spicy) svg{color:${colors.star}}`,
  `& .rating svg{fill:currentColor}`,
  `& footer{${row(xs)};flex-wrap:wrap;justify-content:space-between;min-height:${touch}px}`,
  `& .add{${pill};${type('body', 'semibold')};position:relative;padding:0 ${lg + 1}px;background:${colors.brand}}`,
  `& .sold-out{${row(xs)};${type('secondary', 'semibold')};padding:2px ${sm + 2}px;border:1px solid ${tones.neutral.edge};border-radius:${radius.card}px;background:${tones.neutral.fill};color:${tones.neutral.text}}`,
  `& nav{display:flex;justify-content:center;border-top:1px solid ${colors.line}}`,
  `& nav button{${row(2)};flex-direction:column;justify-content:center;flex:0 1 200px;min-height:${sizes.topBar}px;${type('caption')};color:${colors.secondaryOnPanel}}`,
  `& nav svg{stroke-width:1.75}`,
  `& nav [aria-selected=true]{color:${colors.deepGreen};font-weight:${fontWeights.bold}}`,
  `& nav [aria-selected=true] svg{stroke-width:2.25}`,
  // What an early tap shows until the app can answer it.
  `& :is([data-tap]:active,[aria-busy=true]){opacity:.6}`,
  `& [data-count]::after{content:attr(data-count);position:absolute;top:-${xs}px;inset-inline-end:-${xs}px;min-width:18px;padding:1px 0;border-radius:${radius.pill}px;background:${colors.callDeep};color:${colors.white};${type('caption', 'bold')}}`,
  `@media (max-width:${menuSizes.narrow - 1}px){& img{width:${menuSizes.narrowRowPhoto}px}& [data-tap=language] bdi{display:none}}`,
];

export const STYLES = RULES.join('').replaceAll('&', '#first-screen');
