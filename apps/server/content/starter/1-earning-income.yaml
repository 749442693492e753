# Model-written. Review it before teaching.
key: earning-income
title: Earning income
summary: What you are paid, what you keep, and how to earn more.
lessons:
  - key: first-paycheck
    title: Where did my paycheck go?
    body: |
      Jada just finished her first two weeks at a smoothie shop. She worked 30 hours at $16 an hour, and she has already spent the money in her head: 30 × $16 = $480.

      Then her pay lands. It is $428.28. Did someone make a mistake?

      ## Gross and net

      No mistake. The $480 is her **gross pay**, which is what she earned. The $428.28 is her **net pay**, which is what she takes home. Her **pay stub** shows the gap, line by line.

      | Line | Amount |
      | --- | --- |
      | Gross pay | $480.00 |
      | Social Security | $29.76 |
      | Medicare | $6.96 |
      | Income tax held back | $15.00 |
      | **Net pay** | **$428.28** |

      Two of those lines show up on almost every paycheck in the United States.

      - **Social Security** pays people who are retired or disabled. It takes 6.2% of your pay: $480 × 6.2% = $29.76.
      - **Medicare** pays for health care, mostly for people 65 and older. It takes 1.45%: $480 × 1.45% = $6.96.

      Together they are often marked **FICA**. Your employer pays the same amount again from its own pocket.

      ## The part you might get back

      Income tax works differently. Your employer holds some back from each check, as a guess at what you will owe for the year. The federal guess is based on a form called a **W-4**, which you fill out when you start. Most states have an income tax too. Jada's $15 is only an example.

      Early the next year you get a **W-2**, a form that adds up your pay and taxes. You use it to file a tax return. If too much was held back, you get a **refund**.

      Many teens earn too little to owe any federal income tax. But the refund does not come by itself. You have to file.

      > A refund is not a gift. It is your own money coming back.

      ## Check every stub

      Payroll is run by people, and people slip. Keep your own note of each shift. On payday, ask three things:

      1. Are my hours right?
      2. Is my hourly rate right?
      3. Do I know what each line is for?

      Jada checks hers: $480 − $29.76 − $6.96 − $15 = $428.28. It adds up. If it did not, she could show her notes to her manager and ask for a fix. That is a normal thing to do.

      ## Try it

      Put in a job you might have this year. How much would you really take home?

      {{tool:first-paycheck}}
    facilitatorNotes: |
      **Goal:** Each student can read a pay stub and tell gross pay from net pay.

      **Bring:** A made-up pay stub with one wrong line. Do not ask for real stubs.

      1. **Open (5 min).** Tell the story of your own first paycheck. Have students guess Jada's take-home pay.
      2. **Read (10 min).** Go through the stub together. Ask who each line helps.
      3. **Do (20 min).** Pairs hunt for the error in your stub. Then they act out asking a manager to fix it.
      4. **Close (10 min).** Answer the checks, then talk over the hardest one.

      **Watch for:** Students may think all taxes come back as a refund. Social Security and Medicare normally do not.
    questions:
      - prompt: You are planning what you can spend this month. Which number should you use?
        choices: ["Gross pay", "Net pay", "Your hourly rate"]
        answer: 1
        explanation: Net pay is what reaches you after taxes. A plan built on gross pay spends money that you never get.
      - prompt: You earn $200. Social Security and Medicare take 7.65% together. How much is that?
        choices: ["$7.65", "$76.50", "$15.30", "$1.53"]
        answer: 2
        explanation: It is $7.65 from every hundred dollars, and you earned two hundred. $200 × 7.65% = $15.30.
      - prompt: Income tax was held back from your summer pay, but you earned too little to owe any. How do you get it back?
        choices: ["File a tax return", "Ask your bank for it", "Wait, as it comes by itself"]
        answer: 0
        explanation: A tax return shows that you paid more than you owed. Without one, no refund is sent.

  - key: compare-offers
    title: Which job really pays more?
    body: |
      Priya has two summer offers. A store at the mall pays $17 an hour. The library near her home pays $15. Easy choice, right?

      Look again. The number on the sign is only the start.

      ## Count what the job costs you

      Each job is four shifts a week, five hours a shift. That is 20 hours. But the mall is an hour away by bus, and the round trip costs $6. She can walk to the library in a couple of minutes.

      | Each week | Mall | Library |
      | --- | --- | --- |
      | Pay before tax | $340 | $300 |
      | Bus fare | $24 | $0 |
      | Hours, with travel | 28 | 20 |

      The mall leaves her $340 − $24 = $316. That is still more than the library. But it takes 28 hours of her week, so each hour earns $316 ÷ 28 = $11.29. At the library, each hour earns $300 ÷ 20 = $15.

      If Priya needs every dollar, the mall wins. If she wants the most for her time, the library does. Now she can choose with her eyes open.

      ## Pay comes in many forms

      - A **wage** is paid by the hour.
      - A **salary** is a set amount for the year.
      - **Tips** and **commission** change with how busy you are or how much you sell.
      - **Benefits** are extras, such as health insurance, paid days off or help with college.

      Benefits can be worth thousands of dollars a year. A job with a lower salary and good benefits may beat one with a higher salary and none.

      If you work for yourself, say by braiding hair or tutoring, no one holds back tax for you. Keep records, and set some money aside.

      ## Your skills are an investment

      Ask one more thing about any job: what will I learn? What you know and can do is called **human capital**. On average, people with more education or training earn more and are out of work less often.

      That is an average, not a promise. Training costs time and money, so compare its price with where it can lead.

      ## You are allowed to ask

      In the United States, women who work full time earn less than men on average. The gap is wider for Black women and Latinas. That is not yours to fix alone, but facts help. Look up the usual pay for a job before you say yes. Then try this:

      > "Thank you, I'm excited about this. Jobs like it nearby pay about a dollar more. Is there room to match that?"

      One more dollar an hour, full time for a year, is $1 × 40 × 52 = $2,080. That is a lot for one brave question.
    facilitatorNotes: |
      **Goal:** Each student can compare two offers on more than the hourly rate, and can ask about pay.

      **Bring:** Three local job ads, with the employers' names removed.

      1. **Open (5 min).** Vote on the mall or the library, knowing only the pay.
      2. **Read (10 min).** Reveal the travel, and vote again. Hear from both sides.
      3. **Do (20 min).** Groups rank your ads and defend their order. Pairs then practice asking for more, and swap roles.
      4. **Close (10 min).** Share a time when you asked about pay. Answer the checks.

      **Watch for:** Some students help pay family bills. Choosing the most total dollars can be the right call.
    questions:
      - prompt: A shift pays $60. It takes four hours, plus one hour of travel. What do you earn for each hour of your time?
        choices: ["$12", "$15", "$20"]
        answer: 0
        explanation: The job uses five hours of your day, so $60 ÷ 5 = $12.
      - prompt: Which of these is a benefit?
        choices: ["Your hourly wage", "Tax held back from your pay", "Bus fare that you pay", "Paid days off"]
        answer: 3
        explanation: Benefits are things of value that an employer gives you on top of your pay.
      - prompt: What is the best first step before you ask for higher pay?
        choices: ["Say that you will quit", "Find out what similar jobs pay", "List what you want to buy"]
        answer: 1
        explanation: Facts about the going rate give an employer a reason to say yes, and help you ask calmly.
