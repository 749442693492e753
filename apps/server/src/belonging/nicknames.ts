/** On each line, names that one person may go by. */
const families = `abigail abby abbie
  alexandra alexandria alexander alex lexi sasha sandy xander
  alejandra ale
  alison allison ali allie ally
  amanda mandy
  andrea andrew andy andi drew
  angela angelica angie
  ann anne anna ana annie anita
  anthony antonio antonia tony toni
  barbara barb barbie
  beatrice beatriz bea
  benjamin ben benny
  caroline carolyn carol carrie
  cassandra cass cassie
  charles charlotte charlie chuck lottie
  christina christine kristen kristina christopher chris chrissy christy kris tina
  concepcion concha conchita
  cynthia cindy
  daniel danielle daniela dan danny dani
  david dave
  deborah debra deb debbie
  dolores lola
  dorothy dottie
  edward eduardo ed eddie ted lalo
  eleanor ellen helen ellie nell nora
  elizabeth liz lizzie lizzy beth betty betsy eliza libby
  emily emma em emmy
  frances francisco francisca fran frankie paco pancho
  gabriela gabriella gabrielle gabriel gabby gabi gabe
  guadalupe lupe lupita
  henry hank harry
  isabel isabella izzy bella
  jacqueline jackie
  james jim jimmy jamie
  jennifer jen jenn jenny
  jessica jess jessie
  jesus chuy
  john jonathan jack johnny jon
  joseph jose josephine joanna joe joey jo josie pepe
  judith judy
  katherine catherine kathryn kathleen katelyn kate katie kathy cathy kat kay kitty
  kimberly kim kimmy
  lawrence larry
  madeline madison maddie maddy
  margaret margarita maggie meg peggy margie rita
  mary molly
  matthew matt
  melissa melanie mel missy
  michael mike mikey
  michelle shelly
  mohammed muhammad mohamed mo
  natalie natalia natasha nat tasha
  nicole nicholas nikki nicky nick
  olivia liv livvy
  pamela pam
  patricia patrick pat patty trish tricia
  rebecca becca becky
  richard ricardo rich rick ricky
  robert roberta roberto rob robbie bob bobby bobbie beto
  rose rosa rosemary rosie
  samantha samuel sam sammy
  sandra sandy
  sarah sara sally sadie
  stephanie stephen steven steph steve stevie
  susan suzanne susana sue susie suzy
  tamara tammy
  theresa teresa terry terri tess tessa
  thomas tom tommy
  valerie valentina val
  veronica ronnie vero
  victoria vicky vicki tori
  virginia ginny
  william guillermo will bill billy liam`
  .split('\n')
  .map((line) => line.trim().split(' '));

/** The names that go with this one, such as Liz with Elizabeth. */
export function nicknamesOf(name: string): string[] {
  return families.filter((family) => family.includes(name)).flat();
}
