# Model-written. Review it before teaching.
key: careers-in-finance
title: Careers in finance
summary: What the jobs are, and how to get your foot in the door.
lessons:
  - key: finance-jobs
    title: What do people in finance do all day?
    body: |
      In movies, finance is men shouting into phones. In real life, it is mostly people working on one question: **where should this money go?**

      The answers decide which homes get built, which ideas get a chance and who can afford to retire. It matters who is in the room. Women, and women of color most of all, still hold too few of the top seats.

      ## One company, many careers

      Meet Stride, a made-up sneaker company. It wants to build a second factory. Look at who gets involved.

      - An **accountant** tracks what Stride earns, owns and owes, so that everyone can trust the numbers.
      - A **financial analyst** works out whether the factory will pay for itself.
      - An **investment banker** helps Stride raise the money by selling stocks or bonds.
      - A **research analyst** studies Stride from the outside. Is its stock worth the price?
      - A **portfolio manager** decides whether to buy that stock for a fund, perhaps one that holds teachers' pensions.
      - An **actuary** uses math to put a price on risks, such as a fire at the factory.
      - A **compliance officer** makes sure that the rules are followed.
      - A **financial planner** helps Stride's workers plan for homes, college and retirement.

      Sports teams, hospitals, music labels and cities all need finance people too. You can join this work to almost anything that you love.

      ## Be the analyst

      The factory costs $600,000. It can make 10,000 pairs a year. Each pair sells for $80, and costs $60 to make and sell.

      Each pair earns $80 − $60 = $20. In a year, that is 10,000 × $20 = $200,000. So the factory pays for itself in $600,000 ÷ $200,000 = 3 years.

      Now comes the real skill. Ask, "What if I'm wrong?" If Stride sells only half as many pairs, it takes $600,000 ÷ $100,000 = 6 years. Would you still build it? What would you want to find out first?

      You just made a simple **financial model**. The math was middle school math. The hard part was asking good questions.

      ## Which sounds like you?

      | If you like | Look into |
      | --- | --- |
      | Digging for clues | Research or auditing |
      | Helping one person at a time | Financial planning |
      | Deadlines and deals | Investment banking |
      | Hard math puzzles | Actuarial work |
      | Fairness | Compliance or regulation |

      Many of these jobs pay well above average. Some come with very long hours. Most ask for a college degree, and some need a license or exams. You can look up pay and training in the government's [Occupational Outlook Handbook](https://www.bls.gov/ooh/).

      Pick one job that made you curious. At your next session, ask a volunteer what it is really like.
    facilitatorNotes: |
      **Goal:** Each student can describe three finance jobs and pick one to explore.

      **Bring:** Your own calendar for one day, with private details removed.

      1. **Open (5 min).** Students sketch "a person who works in finance." Talk about who they drew.
      2. **Read (10 min).** Walk through your day in plain words. Include a part that you find dull.
      3. **Do (20 min).** Teams take roles at Stride and decide on the factory. Halfway through, announce that costs have gone up. Each team gives a one-minute pitch.
      4. **Close (10 min).** Take questions about your path. Answer the checks.

      **Watch for:** "I'm not a math person." Point to the good questions that she asked. Explain any jargon that slips out.
    questions:
      - prompt: Who helps a family plan for college and retirement?
        choices: ["An investment banker", "A compliance officer", "A financial planner", "An actuary"]
        answer: 2
        explanation: Planners work with people and families. Investment bankers help companies and governments raise money.
      - prompt: A food truck costs $40,000 and earns $10,000 a year after its costs. How long does it take to pay for itself?
        choices: ["4 years", "10 years", "30 years"]
        answer: 0
        explanation: Divide the price by what it earns each year. $40,000 ÷ $10,000 = 4 years.
      - prompt: Your model says that a project will do well. What does a good analyst do next?
        choices:
          [
            "Promise that it will work",
            "Leave out any bad news",
            "Add more decimal places",
            "Test what happens if sales are lower",
          ]
        answer: 3
        explanation: A model is built on guesses. Changing them shows how much could go wrong before any money is spent.

  - key: your-way-in
    title: Your way in
    body: |
      Valentina finds a summer program at a bank. It sounds perfect. Then she thinks, "I don't know anyone in finance. All I've done is work at a taco stand." She almost closes the tab.

      Don't close the tab. Programs for high school students expect beginners. Here is how to get in the door.

      ## There is more than one road

      A common path is a four-year degree, with an **internship** or two on the way. An internship is a short job where you learn by doing. Many firms hire their interns after college, and some choose them more than a year ahead. So visit the career office in your first year.

      You don't have to major in finance. People come from math, history, computing and more. Others start at a community college, in an apprenticeship or as a bank teller, and build from there.

      ## You have more experience than you think

      A **résumé** is one page that shows what you have done. Start each line with an action, and add a number if you can.

      | Instead of | Try |
      | --- | --- |
      | Worked at a taco stand | Served 80 customers a shift and balanced the cash drawer |
      | Was in a club | Tracked a $900 budget as club treasurer |
      | Helped at home | Cared for two children, five days a week |

      Valentina also ran a bake sale that raised $500, up from $400 the year before. The gain is $500 − $400 = $100. As a share of the old total, that is $100 ÷ $400 = 25%. So she writes, "Led a fundraiser that grew 25% in one year."

      Keep every word true. You will be asked about it.

      ## Networking is just asking questions

      You already know people in finance: the volunteers in this program. After a session, try this:

      > "I'm curious about your job. How did you get started? What would you do now if you were my age?"

      Say thank you. Next time, tell her what you did with her advice. That is how a **mentor** is often found. While you are under 18, keep these talks inside the program, and keep a parent or guardian in the loop.

      ## Have a story ready

      Interviews often ask, "Tell me about a time you solved a problem." Answer in four steps, known as **STAR**: the **situation**, your **task**, the **action** you took and the **result**. Practice out loud.

      ## Three steps for this month

      1. Open the Careers tab, and save one posting that is open to you.
      2. Write three résumé lines.
      3. Ask a teacher if she would recommend you. Give her at least two weeks.

      If you meet the firm rules, such as age and grade, apply. You don't need every "preferred" skill. Everyone hears no sometimes. Just don't be the one who says it to yourself.
    facilitatorNotes: |
      **Goal:** Each student leaves with three true résumé lines and one opening to apply for.

      **Bring:** Your earliest résumé, and a few current postings from the Careers tab.

      1. **Open (5 min).** Tell the story of a time when you were turned down.
      2. **Read (10 min).** Turn one student's everyday task into a résumé line together.
      3. **Do (20 min).** Pairs interview each other to find experience, then write their lines. Each tells one STAR story.
      4. **Close (10 min).** Students save a posting and note its deadline. Answer the checks.

      **Watch for:** Caring for family and translating at home are real experience. Keep all contact with students within the program's code of conduct, and promise no jobs.
    questions:
      - prompt: Which résumé line is the strongest?
        choices:
          ["Hard worker and people person", "Tutored 6 students in algebra each week", "Did some tutoring"]
        answer: 1
        explanation: It starts with an action and gives a number, so a reader can picture what you did.
      - prompt: Your club grew from 20 members to 30. By what percent did it grow?
        choices: ["10%", "33%", "50%", "150%"]
        answer: 2
        explanation: It gained 30 − 20 = 10 members. Compare that with where it started, so 10 ÷ 20 = 50%.
      - prompt: You meet a program's age and grade rules, but have only some of its "preferred" skills. What should you do?
        choices:
          ["Apply, and show what you do have", "Wait until you have them all", "Say that you have them all"]
        answer: 0
        explanation: Preferred skills are a wish list. Be honest about what you bring, and let them decide.
