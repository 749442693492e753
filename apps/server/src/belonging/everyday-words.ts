const setOf = (words: string): ReadonlySet<string> => new Set(words.split(/\s+/));

export const titles = setOf(
  'mr mrs ms miss mx dr doctor prof professor coach sra srta senora senor maam madam',
);

/** What follows one of these is a thing, as in "the park". */
export const determiners = setOf('a an the my our your his their its this some any no every each');

/** What comes before one of these is who did it. Verbs that end in -ed are known by that. */
export const verbs =
  setOf(`said says told tells made makes kept keeps took takes gave gives sent sends hit hits put puts
  was is has had does did wasnt isnt doesnt didnt wont would wouldnt got gets came comes went goes left let lets
  wrote drove held threw hurt hurts asks wants yells calls texts touches always never`);

/** Words that name nobody, wherever they stand. */
export const neverNames =
  setOf(`i im ive we you he she they it me us her him them who what that there here this the a and or but
  of to in on at for from with my our your his their its someone somebody nobody everyone something nothing staff program
  teacher volunteer coordinator student man woman lady girl jr sr ii iii`);

/** Names that are also everyday words. Alone in a sentence, they count only where they are used like a name. */
export const everydayNames =
  setOf(`ally amber an angel april art august autumn baker ball banks bar bell best bill bird black blue
  bond book booker brown bush can cash chance charity chase church city cook cross dawn day de dear dean del destiny do down
  drew early east ed em faith fall field fields ford frank free friend gates gay gene glass gold good grace grant gray green guy
  hall hand happy hard harmony head hill honor hope house hunter iris ivy jack joy june just key king kitty la lane law le light
  little long love low ma major march mark may melody miles mom money moon more new nice night north page park pat
  patience patient pay peace penny person play pope post power precious price rain ray read real rice rich ring river rob
  rock rose ruby said sales say school see sharp short sky small smart snow so son song soon spring star still stock stone
  story street strong sue summer sun swift tell than to true trust van wall ward water way weeks well wells west white will
  winter wise wood woods worth young`);
